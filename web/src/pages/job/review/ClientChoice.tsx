import { FormControlLabel, FormLabel, Radio, RadioGroup } from '@mui/material';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { Client, ReviewPreview } from '@jobcard/domain';
import { TwoLines } from '../../../components/TwoLines';
import { ClientPicker } from '../../../forms/recordPickers';
import { hasNewClient } from './decisions';

export type ClientOption = Pick<Client, 'id' | 'name' | 'address'> & { note: string };

const LISTED = 'already on your list';

/** The job's client first, then any other whom the bill may belong to. */
export function clientOptions(
  preview: ReviewPreview,
  chosen?: ClientOption,
): [ClientOption, ...ClientOption[]] {
  const { client, clientMatches, signed } = preview;
  const others = [
    ...(signed ? [{ ...signed.summary.client, note: 'on the signed card' }] : []),
    ...clientMatches.map((match) => ({ ...match, note: LISTED })),
    ...(chosen ? [chosen] : []),
  ];
  // A card from release 0.1.0 may give no id for its earlier client.
  const isAnother = ({ id }: ClientOption, at: number): boolean =>
    id !== '' && id !== client.id && others.findIndex((other) => other.id === id) === at;
  const note = hasNewClient(preview) ? 'add as a new client' : "the job's client now";
  return [{ ...client, note }, ...others.filter(isAnother)];
}

interface Props {
  options: ClientOption[];
  chosenId: string;
  onChoose: (client: ClientOption | undefined) => void;
  /** Whether any client on the list can be chosen too. */
  searchable: boolean;
}

export function ClientChoice({ options, chosenId, onChoose, searchable }: Props): ReactElement {
  const search = useForm({ defaultValues: { clientId: null } });
  return (
    <FormProvider {...search}>
      <div>
        <FormLabel id="client-to-bill" sx={{ typography: 'h3', color: 'text.primary' }}>
          Client to bill
        </FormLabel>
        <RadioGroup
          aria-labelledby="client-to-bill"
          value={chosenId}
          onChange={(_event, id) => onChoose(options.find((option) => option.id === id))}
          sx={{ mb: searchable ? 2 : 0 }}
        >
          {options.map(({ id, name, address, note }) => (
            <FormControlLabel
              key={id}
              value={id}
              control={<Radio />}
              disableTypography
              label={
                <div style={{ minWidth: 0 }}>
                  <TwoLines first={`${name} (${note})`} second={address} />
                </div>
              }
              sx={{ mt: 1 }}
            />
          ))}
        </RadioGroup>
        {searchable && (
          <ClientPicker
            helperText="If they are on your list under another name."
            onPicked={({ id, label, detail = '' }) =>
              onChoose({ id, name: label, address: detail, note: LISTED })
            }
          />
        )}
      </div>
    </FormProvider>
  );
}
