import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../../../api';
import {
  Banner,
  Button,
  Footer,
  FormScrollView,
  IconTile,
  ListGroup,
  ListRow,
  Text,
  TextField,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useParseStandingsMutation } from '../queries';

/** Reads standings from a picked file or from pasted `text`, and passes them to `onParsed`. */
export function ImportSourceForm({ eventId, text, onChangeText, onParsed }) {
  const { pickers } = useServices();
  const isServerReachable = useIsServerReachable();
  const parseMutation = useParseStandingsMutation(eventId);
  const pickMutation = useMutation({
    mutationFn: () => pickers.pickDocument(),
    onSuccess: file => file && parseMutation.mutate({ file }, { onSuccess: onParsed }),
  });
  const error = parseMutation.error ?? pickMutation.error;

  return (
    <>
      <FormScrollView>
        <ConnectionBanner message="Offline – importing needs a connection" />
        <Text tone="muted">
          Scored the event somewhere else? Bring the standings in, then check the names before
          anything is saved.
        </Text>
        <ListGroup>
          <ListRow
            leading={<IconTile icon="file-table-outline" tone="brand" />}
            title="Choose a file"
            subtitle="An EventLink report, a Melee export or your own spreadsheet"
            disabled={!isServerReachable || parseMutation.isPending}
            onPress={() => pickMutation.mutate()}
          />
        </ListGroup>
        <TextField
          label="Or paste the standings"
          placeholder={'Rank, Name, Wins, Losses\n1, Zoë Quill, 3, 0'}
          hint="Include the headings. Rank and name are enough."
          value={text}
          onChangeText={onChangeText}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormScrollView>
      <Footer note={error && <Banner tone="danger" message={getErrorMessage(error)} />}>
        <Button
          label="Preview standings"
          loading={parseMutation.isPending}
          disabled={!isServerReachable || text.trim() === ''}
          onPress={() => parseMutation.mutate({ text }, { onSuccess: onParsed })}
        />
      </Footer>
    </>
  );
}
