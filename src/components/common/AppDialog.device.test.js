import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import AppDialog from './AppDialog.js';
import { lightTheme, sizes } from '../../styles/theme.js';
import { ServicesContext } from '../hooks/useServices.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

const OUTERMOST_TEST_ID = Platform.OS === 'ios' ? 'modal-surface-outer-layer' : 'modal-surface';

const renderDialog = () =>
  render(
    <ServicesContext value={{ snackbar: {} }}>
      <PaperProvider theme={lightTheme}>
        <AppDialog title="Discard changes?" />
      </PaperProvider>
    </ServicesContext>
  );

test.each([
  [320, 288],
  [1024, sizes.sidePanel],
])(
  'in a window %d points wide, a dialog is %d wide and fits the height',
  (width, expectedWidth) => {
    renderDialog();
    const nativeEvent = { layout: { width, height: 300 } };
    fireEvent(screen.UNSAFE_getByType(KeyboardAvoidingView), 'layout', { nativeEvent });
    expect(screen.getByTestId(OUTERMOST_TEST_ID)).toHaveStyle({ width: expectedWidth });
    expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: 268 });
  }
);

test('opening a dialog closes the keyboard, which would cover its buttons', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderDialog();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
