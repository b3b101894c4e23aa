import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DisplaySheet } from './DisplaySheet';
import { IconButton, useActionSheet, useConfirm, useErrorToast } from '../../../components';
import { useOnlineActionSheet } from '../../eventManagement/useOnlineActionSheet';
import { useUndoRoundMutation } from '../organizerQueries';
import { canUndoRound, countTables, getCurrentRound, getNextRoundName } from '../overview';

export function RoundMenu({ eventId, overview, onFinishEarly }) {
  const navigation = useNavigation();
  const showMenu = useOnlineActionSheet();
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const undoRound = useUndoRoundMutation(eventId);
  const [isDisplaySheetVisible, setIsDisplaySheetVisible] = useState(false);
  const round = getCurrentRound(overview);
  const canAdvance = overview.nextStage !== null && countTables(round).openCount === 0;

  function selectEarlierRound() {
    showActionSheet({
      title: 'Earlier rounds',
      actions: overview.rounds.slice(0, -1).map(({ title, roundNumber }) => ({
        label: title,
        icon: 'history',
        onPress: () => navigation.navigate('EarlierRound', { eventId, roundNumber }),
      })),
    });
  }

  async function confirmUndo() {
    const isConfirmed = await confirm({
      title: 'Undo this round?',
      message: 'Its tables disappear from players’ phones, and you can pair it again.',
      icon: 'undo',
      confirmLabel: 'Undo round',
      destructive: true,
    });
    if (isConfirmed) {
      undoRound.mutate(round.roundNumber, { onError: showError });
    }
  }

  const actions = [
    overview.nextStage === 'regular' && {
      label: 'Add a late entry',
      subtitle: 'Check them in, and they join the next round',
      icon: 'account-plus-outline',
      worksOffline: true,
      onPress: () => navigation.popTo('EventManagement', { eventId }),
    },
    canAdvance &&
      overview.nextStage === 'regular' && {
        label: `Pair ${getNextRoundName(overview)} by hand`,
        icon: 'gesture-tap',
        onPress: () => navigation.navigate('ManualPairing', { eventId }),
      },
    overview.rounds.length > 1 && {
      label: 'Correct an earlier round',
      icon: 'history',
      onPress: selectEarlierRound,
    },
    {
      label: 'Show on a TV',
      icon: 'television',
      worksOffline: true,
      onPress: () => setIsDisplaySheetVisible(true),
    },
    {
      label: 'Round settings',
      icon: 'tune-variant',
      onPress: () => navigation.navigate('EventEditor', { eventId, section: 'rounds' }),
    },
    round &&
      canAdvance && {
        label: 'Finish early',
        subtitle: 'Fill in the results from the standings so far',
        icon: 'flag-checkered',
        onPress: onFinishEarly,
      },
    round && {
      label: 'Undo this round',
      ...(!canUndoRound(round) && { subtitle: 'Clear its results first', disabled: true }),
      icon: 'undo',
      destructive: true,
      onPress: confirmUndo,
    },
  ];

  return (
    <>
      <IconButton
        icon="format-list-numbered"
        label="Standings and drops"
        onPress={() => navigation.navigate('RoundStandings', { eventId })}
      />
      <IconButton
        icon="dots-horizontal"
        label="Round options"
        onPress={() => showMenu({ title: 'Rounds', actions })}
      />
      {isDisplaySheetVisible && (
        <DisplaySheet
          displayPath={overview.displayPath}
          onClose={() => setIsDisplaySheetVisible(false)}
        />
      )}
    </>
  );
}
