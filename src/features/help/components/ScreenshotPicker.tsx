import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ButtonRow } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { pickScreenshot, type ScreenshotSource } from '@/platform/pickScreenshot';

import { ScreenshotImage } from './ScreenshotImage';

const PREVIEW_HEIGHT = 260;
const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'image-outline' },
] as const;

interface ScreenshotPickerProps {
  base64: string | null;
  onChange: (base64: string | null) => void;
}

export function ScreenshotPicker({ base64, onChange }: ScreenshotPickerProps): ReactElement {
  const { t } = useTranslation();
  const [busySource, setBusySource] = useState<ScreenshotSource | null>(null);
  const [failure, setFailure] = useState<'denied' | 'failed' | null>(null);

  async function pickFrom(source: ScreenshotSource): Promise<void> {
    setFailure(null);
    setBusySource(source);
    const result = await pickScreenshot(source);
    setBusySource(null);
    if (result.status === 'picked') onChange(result.base64);
    else if (result.status !== 'cancelled') setFailure(result.status);
  }

  return (
    <Card title={t('help.screenshot.title')}>
      <Text color="textSecondary">{t('help.screenshot.reminder')}</Text>
      {failure && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t(`help.screenshot.${failure}`)}
          message={t('help.screenshot.canSendWithout')}
        />
      )}
      {base64 ? (
        <>
          <ScreenshotImage uri={`data:image/jpeg;base64,${base64}`} maxHeight={PREVIEW_HEIGHT} />
          <Button
            variant="dangerOutline"
            label={t('help.screenshot.remove')}
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <ButtonRow>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="outline"
              icon={icon}
              label={t(`help.screenshot.${source}`)}
              shouldGrow
              isLoading={busySource === source}
              onPress={() => void pickFrom(source)}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}
