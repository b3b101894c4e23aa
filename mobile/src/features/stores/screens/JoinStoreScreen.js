import { useState } from 'react';

import { getErrorMessage } from '../../../api';
import {
  Button,
  CodeField,
  Footer,
  FormScrollView,
  Header,
  IconTile,
  Screen,
  Text,
} from '../../../components';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useJoinStoreMutation } from '../organizerQueries';

const CODE_LENGTH = 8;

export function JoinStoreScreen() {
  const [code, setCode] = useState('');
  const joinStore = useJoinStoreMutation();
  const canSubmit = useIsServerReachable() && code.length === CODE_LENGTH;

  function handleChangeText(text) {
    setCode(text.toUpperCase());
    joinStore.reset();
  }

  function submitCode() {
    if (canSubmit) {
      joinStore.mutate(code);
    }
  }

  return (
    <Screen>
      <Header title="Join a store" />
      <FormScrollView>
        <IconTile icon="account-key-outline" tone="brand" size={56} />
        <Text role="heading" variant="headingLarge">
          Enter your staff code
        </Text>
        <Text tone="muted">
          Ask the store’s owner to open Store, then Staff, and invite you. Each code works once.
        </Text>
        <CodeField
          autoFocus
          label="Staff code"
          hint={`${CODE_LENGTH} letters and digits`}
          length={CODE_LENGTH}
          inputMode="text"
          autoCapitalize="characters"
          returnKeyType="go"
          value={code}
          error={joinStore.isError ? getErrorMessage(joinStore.error) : undefined}
          onChangeText={handleChangeText}
          onSubmitEditing={submitCode}
        />
      </FormScrollView>
      <Footer note={<ConnectionBanner message="Offline – reconnect to join" />}>
        <Button
          label="Join store"
          disabled={!canSubmit}
          loading={joinStore.isPending}
          onPress={submitCode}
        />
      </Footer>
    </Screen>
  );
}
