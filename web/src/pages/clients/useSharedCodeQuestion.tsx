import { useState, type ReactNode } from 'react';
import type { Client } from '@jobcard/domain';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useLazyClientsQuery } from '../../store/clientsApi';

interface SharedCodeQuestion {
  /** Resolves once the code is free or the user has agreed to share it. Otherwise it refuses the field. */
  ask: (accountCode: string | null | undefined, clientId: string) => Promise<void>;
  dialog: ReactNode;
}

/** Two sites can share an account, but a code typed twice by mistake bills the wrong customer. */
export function useSharedCodeQuestion(): SharedCodeQuestion {
  const [findClients] = useLazyClientsQuery();
  const [asking, setAsking] = useState<{ holder: Client; answer: (share: boolean) => void }>();

  async function ask(accountCode: string | null | undefined, clientId: string): Promise<void> {
    if (!accountCode) return;
    const { items } = await findClients({ accountCode, limit: 2 }).unwrap();
    const holder = items.find(({ id }) => id !== clientId);
    if (!holder) return;
    const share = await new Promise<boolean>((answer) => setAsking({ holder, answer }));
    setAsking(undefined);
    if (!share) throw { status: 409, fields: { accountCode: `${holder.name} already has this code.` } };
  }

  const dialog = asking && (
    <ConfirmDialog
      title="Share this account code?"
      confirmLabel="Share the code"
      cancelLabel="Change it"
      onConfirm={() => asking.answer(true)}
      onClose={() => asking.answer(false)}
    >
      {asking.holder.name}, at {asking.holder.address}, already has the code {asking.holder.accountCode}. If
      they share it, both are billed to the same account.
    </ConfirmDialog>
  );
  return { ask, dialog };
}
