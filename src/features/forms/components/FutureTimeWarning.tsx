import type { ReactElement } from 'react';
import { useWatch, type Control, type UseFormSetValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Answers } from '@/api/types';
import { Banner } from '@/components/feedback/Banner';
import { getPreviousDate } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';

interface FutureTimeWarningProps {
  control: Control<Answers>;
  setValue: UseFormSetValue<Answers>;
  dateKey: string;
  timeKey: string;
}

/** Not a validation error, because the device clock may be wrong. */
export function FutureTimeWarning(props: FutureTimeWarningProps): ReactElement | null {
  const { control, setValue, dateKey, timeKey } = props;
  const { t } = useTranslation();
  const [date, time] = useWatch({ control, name: [dateKey, timeKey], exact: true });
  const now = useFormatter().getCurrentTime();
  if (date !== now.date || typeof time !== 'string' || time <= now.time) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        icon="moon"
        title={t('fields.futureTime.title', { time })}
        action={{
          label: t('fields.futureTime.action'),
          onPress: () => setValue(dateKey, getPreviousDate(now.date)),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexBasis: '100%' } });
