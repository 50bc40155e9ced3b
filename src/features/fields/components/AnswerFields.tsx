import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Answers, FieldDefinition } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';

import { useAnswerText } from '../hooks/useAnswerText';
import { useFieldLayout } from '../hooks/useFieldLayout';
import { AnswerInput } from '../inputs/AnswerInput';
import { groupIntoSections } from '../sections';

/** Subscribes to one answer, so that a keystroke renders no other field. */
function AnswerField({
  control,
  field,
}: {
  control: Control<Answers>;
  field: FieldDefinition;
}): ReactElement {
  const { describeAnswerError } = useAnswerText();
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ control, name: field.key });
  const frame = {
    label: field.label,
    isRequired: field.required,
    hint: field.hint,
    error: error && describeAnswerError(field, error.type),
  };
  return <AnswerInput {...{ field, frame, value, onChange }} inputRef={ref} />;
}

interface AnswerFieldsProps {
  control: Control<Answers>;
  fields: FieldDefinition[];
  /** Receives the view of each field, for scrolling to it. */
  onFieldMount?: (key: string, view: View | null) => void;
  /** Renders what follows the field with `key`. Its identity must be stable. */
  renderAfterField?: (key: string) => ReactNode;
}

/** The inputs of a template, as one card per section. Short inputs share a line. */
export const AnswerFields = memo(function AnswerFields(props: AnswerFieldsProps): ReactElement[] {
  const { control, fields, onFieldMount, renderAfterField } = props;
  const getFieldLayout = useFieldLayout();
  return groupIntoSections(fields).map((section, index) => (
    <Card key={index} title={section.title}>
      <Row shouldWrap align="flex-start">
        {section.fields.map((field) => (
          <Fragment key={field.key}>
            <View
              ref={(view) => onFieldMount?.(field.key, view)}
              collapsable={false}
              style={getFieldLayout(field)}
            >
              <AnswerField control={control} field={field} />
            </View>
            {renderAfterField?.(field.key)}
          </Fragment>
        ))}
      </Row>
    </Card>
  ));
});
