import { searchable, searchWords, type Client } from '@jobcard/domain';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Page';
import { SearchList } from '../../components/SearchList';

interface Props {
  clients: Client[];
  onChoose(client: Client): void;
  onTypeClient(name: string): void;
}

export function ClientPicker({ clients, onChoose, onTypeClient }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const words = searchWords(query);
  const found = clients.filter(({ name, address }) => {
    const text = searchable(`${name} ${address}`);
    return words.every((word) => text.includes(word));
  });

  function choose(clientId: string): void {
    const client = clients.find(({ id }) => id === clientId);
    if (client) onChoose(client);
  }

  return (
    <>
      <SearchList
        label="Search clients"
        placeholder="Name or address"
        note="The clients of the jobs on this phone"
        query={query}
        onSearch={setQuery}
        data={found}
        describe={({ address }) => address}
        onChoose={choose}
        ListEmptyComponent={
          <EmptyState
            icon="account-search-outline"
            title="No client matches"
            advice="Type their name and address. The office checks whether it already has them."
          />
        }
      />
      <Footer>
        <ActionButton label="Type the client" mode="outlined" onPress={() => onTypeClient(query.trim())} />
      </Footer>
    </>
  );
}
