/** The DOM components, because those of victory-native pass native-only props to SVG elements. */
export { VictoryAxis } from 'victory-axis';
export { VictoryBar } from 'victory-bar';
export { VictoryChart } from 'victory-chart';
export { VictoryLine } from 'victory-line';
export { VictoryScatter } from 'victory-scatter';
export { VictoryStack } from 'victory-stack';
