/**
 * Every Victory component that the app draws with. Load it only through `victoryQuery.ts`: Metro moves
 * a module that two lazy chunks import into the bundle that every visitor downloads first.
 */
export { VictoryAxis } from 'victory-native/lib/components/victory-axis';
export { VictoryBar } from 'victory-native/lib/components/victory-bar';
export { VictoryChart } from 'victory-native/lib/components/victory-chart';
export { VictoryLine } from 'victory-native/lib/components/victory-line';
export { VictoryScatter } from 'victory-native/lib/components/victory-scatter';
export { VictoryStack } from 'victory-native/lib/components/victory-stack';
