import { useState } from 'react';
import { useController } from 'react-hook-form';

import { FieldRow, OptionField, SelectField } from '../../../components';
import { useTheme } from '../../../theme';
import { GamePicker } from '../../games/components/GamePicker';

/** The category belongs to the game; choosing one first narrows the game picker. */
export function GameFields({ control, game, canAddGame }) {
  const theme = useTheme();
  const { field, fieldState } = useController({ control, name: 'gameId' });
  const [categoryFilter, setCategoryFilter] = useState(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function changeCategory(category) {
    if (category !== game?.category) {
      setCategoryFilter(category);
      field.onChange('');
    }
  }

  function changeGame(gameId) {
    setCategoryFilter(null);
    field.onChange(gameId);
  }

  return (
    <>
      <FieldRow>
        <SelectField
          label="Game"
          value={game?.name}
          error={fieldState.error?.message}
          hint={game || canAddGame ? undefined : 'Not listed? Search for “Other”.'}
          onPress={() => setIsPickerVisible(true)}
        />
        <OptionField
          label="Category"
          placeholder="Any"
          options={Object.entries(theme.category).map(([value, { label, icon, text }]) => ({
            value,
            label,
            icon,
            iconColor: text,
          }))}
          value={game?.category ?? categoryFilter}
          onChange={changeCategory}
        />
      </FieldRow>
      <GamePicker
        visible={isPickerVisible}
        categories={categoryFilter ? [categoryFilter] : []}
        canAddGame={canAddGame}
        value={field.value}
        onChange={changeGame}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
