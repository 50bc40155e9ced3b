import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { useSnackbar } from '@/components/feedback/Snackbar';

/**
 * Returns a function that shows a confirmation, and leaves the screen once that is painted.
 * `goBack` renders the screen below synchronously, which would otherwise delay the confirmation.
 */
export function useConfirmAndClose(beforeClose: () => void): (message: string) => void {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const closeScreen = useEffectEvent(() => {
    Keyboard.dismiss();
    beforeClose();
    if (navigation.isFocused()) navigation.goBack();
  });

  useEffect(() => {
    // A frame's callbacks run before its paint, and a timer that they set runs after it.
    if (isConfirmed) requestAnimationFrame(() => setTimeout(() => closeScreen()));
  }, [isConfirmed]);

  return (message) => {
    showSnackbar(message);
    setIsConfirmed(true);
  };
}
