/** What Jest can show of keyboard handling and large text. The rest is in the device checklist. */
import { act, screen, within } from '@testing-library/react-native';
import { BackHandler, Dimensions, Text } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { expectText, launchAppAs, press, startForm, typeInto } from '@tests/support/app';
import { createDepartment } from '@tests/support/department';

jest.mock('react-native-keyboard-controller', () => {
  const { ScrollView, View } = jest.requireActual('react-native');
  return {
    ...jest.requireActual('react-native-keyboard-controller/jest'),
    KeyboardAwareScrollView: (props: object) => <ScrollView {...props} />,
    KeyboardStickyView: (props: object) => <View {...props} />,
  };
});

const initialWindow = Dimensions.get('window');

afterEach(() => {
  jest.restoreAllMocks();
  act(() => Dimensions.set({ window: initialWindow }));
});

test('the last of 20 fields scrolls clear of the keyboard, and Submit stays above it', async () => {
  const { student } = await createDepartment(
    Array.from({ length: 20 }, (_, index) => ({
      key: `field${index}`,
      label: `Field ${index + 1}`,
      type: 'text',
    })),
  );
  await launchAppAs(student);
  await startForm();
  const scrollView = screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1)!;
  expect(scrollView.props.bottomOffset).toBeGreaterThan(100);
  expect(within(scrollView).getByLabelText('Field 20')).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(KeyboardStickyView)).getByText('Submit')).toBeOnTheScreen();
});

test('Back closes only the reject sheet, and keeps the reason', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const reason = 'One\nTwo\nThree\nFour';
  const department = await createDepartment();
  await department.submit();
  await launchAppAs(department.consultant);
  await press(/Elif Kaya/);
  await press('Reject');
  await typeInto('Reason', reason);
  // Android calls the newest listener first, and stops when one returns true.
  const [, newestListener] = addListener.mock.calls.at(-1)!;
  act(() => void expect((newestListener as () => boolean)()).toBe(true));
  expect(screen.queryByLabelText('Reason')).toBeNull();
  await press('Reject');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue(reason);
});

test('Turkish text at 200% on a 360 dp screen is neither truncated nor fixed in size', async () => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 2 } });
  await launchAppAs((await createDepartment()).student);
  await press('Profile');
  await press('Türkçe', 'radio');
  await press('Geri');
  await press('Yeni form');
  await expectText('Hangi uygulamayı kaydedeceksiniz?');
  await press(/Birth record/);
  await expectText('Taslağı kaydet');
  const restrictedTexts = screen
    .UNSAFE_getAllByType(Text)
    .filter(({ props }) => props.numberOfLines || props.allowFontScaling === false);
  expect(restrictedTexts).toEqual([]);
});

test('a tablet approves the form beside the queue', async () => {
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });
  const department = await createDepartment();
  const { id } = await department.submit();
  await launchAppAs(department.consultant);
  await press('Approve');
  await expectText('Nothing to review');
  expect(await department.getSubmission(id)).toMatchObject({ status: 'approved' });
});
