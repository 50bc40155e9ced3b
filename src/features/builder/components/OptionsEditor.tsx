import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { TextBox } from '@/components/ui/TextBox';
import { MAX_TITLE_LENGTH } from '@/domain/inputSchemas';

import { createOption, MAX_OPTION_COUNT, moveItem, type DraftOption } from '../draft';

interface OptionsEditorProps {
  options: DraftOption[];
  error?: string;
  onChange: (options: DraftOption[]) => void;
  onRemove: (option: DraftOption) => void;
}

export function OptionsEditor(props: OptionsEditorProps): ReactElement {
  const { options, error, onChange, onRemove } = props;
  const { t } = useTranslation();
  const renameOption = (renamed: DraftOption, label: string): void =>
    onChange(options.map((option) => (option === renamed ? { ...option, label } : option)));
  return (
    <FieldFrame label={t('builder.options')} hint={t('builder.optionsHint')} error={error}>
      {options.map((option, index) => {
        const label = t('builder.option', { number: index + 1 });
        return (
          <Row key={option.value} gap="none">
            <Column shouldFill>
              <TextBox
                label={label}
                placeholder={label}
                value={option.label}
                maxLength={MAX_TITLE_LENGTH}
                isInvalid={Boolean(error) && !option.label.trim()}
                onChangeText={(text) => renameOption(option, text)}
              />
            </Column>
            <IconButton
              icon="arrow-up"
              label={t('builder.moveUp', { label })}
              isDisabled={index === 0}
              onPress={() => onChange(moveItem(options, index, -1))}
            />
            <IconButton
              icon="close"
              label={t('builder.remove', { label })}
              onPress={() => onRemove(option)}
            />
          </Row>
        );
      })}
      <Row>
        <Button
          variant="link"
          icon="add"
          label={t('builder.addOption')}
          isDisabled={options.length >= MAX_OPTION_COUNT}
          onPress={() => onChange([...options, createOption()])}
        />
      </Row>
    </FieldFrame>
  );
}
