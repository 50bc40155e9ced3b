import type { ContextType, PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomPanel, PanelTextInput } from '@/platform/BottomPanel';
import { spacing, useIsWideLayout } from '@/theme';

import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { InputComponentContext } from './TextBox';

const PANEL_INPUT = { Input: PanelTextInput } as ContextType<typeof InputComponentContext>;

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  isOpen: boolean;
  onClose: () => void;
}

/**
 * A bottom sheet on a phone, and a dialog on a wide screen.
 *
 * On a phone the children render in a portal. They can read the session and the query client, but
 * not contexts of the screen, such as navigation or a form provider: pass those as props.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { title, subtitle, isOpen, onClose, children } = props;
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  if (!isOpen) return null;

  const content = (
    <>
      <Row align="flex-start">
        <Column gap="xs" shouldFill>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Column>
        <View style={styles.closeButton}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </Row>
      {children}
    </>
  );
  return isWide ? (
    <Dialog label={title} onClose={onClose}>
      {content}
    </Dialog>
  ) : (
    <BottomPanel label={title} onClose={onClose}>
      <InputComponentContext value={PANEL_INPUT}>{content}</InputComponentContext>
    </BottomPanel>
  );
}

// Centres the icon on the title's first line, and keeps its full touch target.
const styles = StyleSheet.create({ closeButton: { margin: -spacing.md, marginLeft: 0 } });
