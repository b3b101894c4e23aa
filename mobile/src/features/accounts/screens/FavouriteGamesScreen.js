import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { FormScreen } from '../../auth/components/FormScreen';
import { GameChips } from '../../games/components/GameChips';
import { useCurrentUser, useUpdateProfileMutation } from '../queries';

export function FavouriteGamesScreen() {
  const user = useCurrentUser();
  const mutation = useUpdateProfileMutation();
  const [favouriteGames, setFavouriteGames] = useState(user.favouriteGames);
  const leaveScreen = useDiscardConfirmation(!shallowEqual(favouriteGames, user.favouriteGames));

  return (
    <FormScreen
      title="Favourite games"
      subtitle="They come first when you filter events."
      submitLabel="Save games"
      mutation={mutation}
      onSubmit={() => mutation.mutate({ favouriteGames }, { onSuccess: () => leaveScreen() })}
    >
      <GameChips selectedIds={favouriteGames} onChange={setFavouriteGames} />
    </FormScreen>
  );
}
