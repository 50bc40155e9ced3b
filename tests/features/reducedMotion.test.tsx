import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, ActivityIndicator, Animated } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { expectText, launchAppAs, openTab, press } from '@tests/support/app';
import { createDepartment } from '@tests/support/department';

afterEach(() => jest.restoreAllMocks());

describe.each([true, false])('with isMotionReduced=%s', (isMotionReduced) => {
  async function launchAsConsultant() {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
    const device = await launchAppAs((await createDepartment()).consultant);
    await expectText('Nothing to review');
    return device;
  }

  test('a screen slides in only if motion is allowed', async () => {
    await launchAsConsultant();
    await press('Profile');
    await expectText('Sign out');
    const { stackAnimation } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!.props;
    expect(stackAnimation).toBe(isMotionReduced ? 'none' : 'default');
  });

  test('a skeleton pulses only if motion is allowed', async () => {
    const { network } = await launchAsConsultant();
    const createLoop = jest.spyOn(Animated, 'loop');
    network.interceptor = () => new Promise(() => undefined);
    await openTab('Students');
    await screen.findByRole('progressbar');
    expect(createLoop).toHaveBeenCalledTimes(isMotionReduced ? 0 : 1);
  });

  test('a busy button spins only if motion is allowed', async () => {
    const { network } = await launchAsConsultant();
    await openTab('Reports');
    await expectText('Export CSV');
    network.interceptor = () => new Promise(() => undefined);
    await press('Export CSV');
    await screen.findByRole('button', { name: 'Export CSV', busy: true });
    expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(isMotionReduced ? 0 : 1);
  });
});
