import { FormControl, FormControlLabel, FormLabel, Radio, RadioGroup } from '@mui/material';
import type { ReactElement } from 'react';
import type { Client, ReviewPreview } from '@jobcard/domain';
import { TwoLines } from '../../../components/TwoLines';
import { hasNewClient } from './decisions';

export type ClientOption = Pick<Client, 'id' | 'name' | 'address'> & { note: string };

/** The job's client first, then any other whom the bill may belong to. */
export function clientOptions(preview: ReviewPreview): [ClientOption, ...ClientOption[]] {
  const { client, clientMatches, signed } = preview;
  const signedFor = signed?.summary.client;
  // A card from release 0.1.0 may not say who its earlier client was.
  const others =
    signedFor?.id && signedFor.id !== client.id ? [{ ...signedFor, note: 'on the signed card' }] : [];
  for (const match of clientMatches)
    if (match.id !== signedFor?.id) others.push({ ...match, note: 'already on your list' });
  return [
    { ...client, note: hasNewClient(preview) ? 'add as a new client' : "the job's client now" },
    ...others,
  ];
}

interface Props {
  options: ClientOption[];
  chosenId: string;
  onChoose: (clientId: string) => void;
}

export function ClientChoice({ options, chosenId, onChoose }: Props): ReactElement {
  return (
    <FormControl>
      <FormLabel id="client-to-bill" sx={{ typography: 'h3', color: 'text.primary' }}>
        Client to bill
      </FormLabel>
      <RadioGroup aria-labelledby="client-to-bill" value={chosenId} onChange={(_event, id) => onChoose(id)}>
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
    </FormControl>
  );
}
