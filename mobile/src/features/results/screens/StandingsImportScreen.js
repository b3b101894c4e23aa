import { useState } from 'react';

import { Button, FormSkeleton, Header, QueryView, Screen } from '../../../components';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { useManagedEvent } from '../../checkins/useManagedEvent';
import { ImportPreview } from '../components/ImportPreview';
import { ImportSourceForm } from '../components/ImportSourceForm';
import { createImportRows } from '../importRows';

export function StandingsImportScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event, registrations, query } = useManagedEvent(eventId);
  const [text, setText] = useState('');
  const [rows, setRows] = useState(null);
  const leaveScreen = useDiscardConfirmation(text !== '' || rows !== null);

  function returnResults(importedResults) {
    leaveScreen(() => navigation.popTo('ResultsEntry', { eventId, importedResults }));
  }

  return (
    <Screen>
      <Header
        leading="close"
        title={rows ? 'Check the names' : 'Import standings'}
        subtitle={event?.title}
        trailing={
          rows && <Button compact variant="link" label="Start over" onPress={() => setRows(null)} />
        }
      />
      <QueryView query={query} skeleton={<FormSkeleton fieldCount={2} />}>
        {() =>
          rows ? (
            <ImportPreview
              event={event}
              registrations={registrations}
              rows={rows}
              onRowsChange={setRows}
              onApplied={returnResults}
            />
          ) : (
            <ImportSourceForm
              eventId={eventId}
              text={text}
              onChangeText={setText}
              onParsed={importedResults =>
                setRows(createImportRows(importedResults, registrations))
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
