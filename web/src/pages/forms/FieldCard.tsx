import ArrowDownward from '@mui/icons-material/ArrowDownward';
import ArrowUpward from '@mui/icons-material/ArrowUpward';
import DeleteOutlined from '@mui/icons-material/DeleteOutlined';
import { Box, Card, Stack } from '@mui/material';
import { memo, type ReactElement } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import type { FieldType } from '@jobcard/domain';
import { RowButton } from '../../components/RowButton';
import { CheckInput, SelectInput, TextInput } from '../../forms/fields';
import { useWasNearView } from '../../hooks/useWasNearView';

const TYPE_LABELS: Record<FieldType, string> = {
  check: 'Checklist item',
  yesno: 'Yes or no',
  choice: 'Single choice',
  text: 'Text',
  number: 'Number',
  date: 'Date',
};

interface Props {
  index: number;
  last: boolean;
  onMove: (from: number, to: number) => void;
  onDelete: (index: number) => void;
}

function FieldInputs({ index, last, onMove, onDelete }: Props): ReactElement {
  const path = `fields.${index}`;
  const type: unknown = useWatch({ name: `${path}.type` });
  const subject = `field ${index + 1}`;
  return (
    <Stack direction="row" spacing={1.5} sx={{ flexWrap: 'wrap', alignItems: 'start' }}>
      <TextInput name={`${path}.label`} label="Label" size="small" sx={{ flex: '1 1 180px' }} />
      <SelectInput
        name={`${path}.type`}
        label="Type"
        size="small"
        options={TYPE_LABELS}
        sx={{ width: 164 }}
      />
      <CheckInput name={`${path}.required`} label="Required" />
      <Box sx={{ display: 'flex', py: 1, mx: -1 }}>
        <RowButton
          action="Move up"
          subject={subject}
          icon={<ArrowUpward />}
          disabled={index === 0}
          onClick={() => onMove(index, index - 1)}
        />
        <RowButton
          action="Move down"
          subject={subject}
          icon={<ArrowDownward />}
          disabled={last}
          onClick={() => onMove(index, index + 1)}
        />
        <RowButton
          action="Delete"
          subject={subject}
          icon={<DeleteOutlined />}
          disabled={last && index === 0}
          onClick={() => onDelete(index)}
        />
      </Box>
      {type === 'choice' && (
        <TextInput
          name={`${path}.options`}
          label="Options"
          size="small"
          multiline
          minRows={2}
          helperText="One on each line."
        />
      )}
    </Stack>
  );
}

const DRAWN_AT_ONCE = 20;

/** A long form stays quick because a field is memoised, and gets its inputs only when near the view or wrong. */
export const FieldCard = memo(function FieldCard(props: Props): ReactElement {
  const { index, last } = props;
  const { errors } = useFormState({ name: `fields.${index}` });
  const isWrong = Boolean(get(errors, `fields.${index}`));
  const [card, drawn] = useWasNearView<HTMLDivElement>(index < DRAWN_AT_ONCE || last || isWrong);
  return (
    <Card ref={card} role="group" aria-label={`Field ${index + 1}`} sx={{ p: 2, minHeight: 76 }}>
      {drawn && <FieldInputs {...props} />}
    </Card>
  );
});
