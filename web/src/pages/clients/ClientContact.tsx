import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { CONTACT_FIELDS, localPhone, type Client } from '@jobcard/domain';

export function ClientContact({ client }: { client: Client }): ReactElement {
  const given = CONTACT_FIELDS.filter((field) => client[field]);
  if (given.length === 0)
    return (
      <Typography variant="body2" color="textSecondary">
        No contact details
      </Typography>
    );
  return (
    <>
      {given.map((field) => (
        <Typography
          key={field}
          variant="body2"
          color={field === 'contactName' ? 'textPrimary' : 'textSecondary'}
        >
          {field === 'phone' ? localPhone(client.phone) : client[field]}
        </Typography>
      ))}
    </>
  );
}
