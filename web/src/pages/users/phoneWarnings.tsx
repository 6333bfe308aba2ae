import { Alert, AlertTitle, Box } from '@mui/material';
import type { ReactElement } from 'react';
import { countOf, formatMoment, type PhoneListItem } from '@jobcard/domain';
import { LIVE } from '../../store/api';
import { usePhonesQuery } from '../../store/phonesApi';
import { hadUnsentWork, outboxInWords } from './phoneWords';

const MOST_LISTED = 12;

interface Props {
  title: string;
  phones?: PhoneListItem[];
  more?: boolean;
}

function PhonesWarning({ title, phones = [], more }: Props): ReactElement | null {
  if (phones.length === 0) return null;
  return (
    <Alert severity="warning">
      <AlertTitle>{title}</AlertTitle>
      <Box component="ul" sx={{ m: 0, pl: 2, overflowWrap: 'anywhere' }}>
        {phones.map((phone) => (
          <li key={phone.id}>
            {phone.userName}, {countOf(phone.openJobs, 'open job')}: last heard{' '}
            {formatMoment(phone.lastHeardAt)}
            {hadUnsentWork(phone) && `, with ${outboxInWords(phone)}`}.
          </li>
        ))}
        {more && <li>And others.</li>}
      </Box>
    </Alert>
  );
}

/** For an export, which cannot hold work that is still on a phone. */
export function QuietPhonesWarning(): ReactElement {
  const { data } = usePhonesQuery({ quiet: true, limit: MOST_LISTED }, LIVE);
  return (
    <PhonesWarning
      title="Phones that have been silent for over a day may hold work that this export lacks"
      phones={data?.items}
      more={data?.next !== undefined}
    />
  );
}

/** For a deactivation, which stops the user's phones from sending what they hold. */
export function UnsentWorkWarning({ userId }: { userId: string }): ReactElement {
  const { currentData } = usePhonesQuery({ userId }, LIVE);
  const phones = currentData?.items.filter((phone) => phone.quiet || hadUnsentWork(phone));
  const title = phones?.some((phone) => phone.quiet)
    ? 'Their phone has been silent for over a day, and may hold unsent work'
    : 'Their phone holds unsent work';
  return <PhonesWarning title={title} phones={phones} />;
}
