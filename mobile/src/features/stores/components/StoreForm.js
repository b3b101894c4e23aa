import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';

import { PositionField } from './PositionField';
import {
  Button,
  FieldRow,
  Footer,
  FormScrollView,
  FormTextField,
  OptionField,
  useErrorToast,
  useToast,
} from '../../../components';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { useNow } from '../../../utils/useNow';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { CURRENCY_OPTIONS, formatTimeZone, TIME_ZONE_OPTIONS } from '../regions';
import { storeSchema, suggestTimeZone, toStoreBody } from '../storeForm';

/** `onSaved` receives the function that leaves the screen without the discard confirmation. */
export function StoreForm({ defaultValues, mutation, submitLabel, header, footer, onSaved }) {
  const isServerReachable = useIsServerReachable();
  const showToast = useToast();
  const showError = useErrorToast();
  const { control, formState, getValues, handleSubmit, setFocus, setValue } = useForm({
    defaultValues,
    resolver: yupResolver(storeSchema),
  });
  const leaveScreen = useDiscardConfirmation(formState.isDirty);

  function saveStore(values) {
    mutation.mutate(toStoreBody(values), {
      onSuccess: () => onSaved?.(leaveScreen),
      onError: showError,
    });
  }

  // The map cannot take the focus, so its error may be scrolled out of view.
  function showPositionError({ name, address, position }) {
    if (position && !name && !address) {
      showToast('Your store isn’t on the map yet.', { tone: 'danger' });
    }
  }

  return (
    <>
      <FormScrollView>
        {header}
        <FormTextField
          control={control}
          name="name"
          label="Store name"
          icon="storefront-outline"
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('address')}
        />
        <FormTextField
          control={control}
          name="address"
          label="Address"
          icon="map-marker-outline"
          autoCapitalize="words"
          autoComplete="street-address"
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="position"
          render={({ field, fieldState }) => (
            <PositionField
              value={field.value}
              error={fieldState.error?.message}
              onChange={position => {
                setValue('timeZone', suggestTimeZone(getValues(), position), {
                  shouldValidate: true,
                });
                field.onChange(position);
              }}
            />
          )}
        />
        <FieldRow>
          <Controller
            control={control}
            name="timeZone"
            render={({ field, fieldState }) => (
              <TimeZoneField
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <Controller
            control={control}
            name="currency"
            render={({ field, fieldState }) => (
              <OptionField
                searchable
                label="Currency"
                hint="For entry fees"
                options={CURRENCY_OPTIONS}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </FieldRow>
        <FormTextField
          control={control}
          name="hours"
          label="Contact hours"
          icon="clock-outline"
          placeholder="Tue–Sun, 11:00–22:00"
          returnKeyType="done"
        />
        {footer}
      </FormScrollView>
      <Footer note={<ConnectionBanner message="Offline – reconnect to save" />}>
        <Button
          label={submitLabel}
          disabled={!isServerReachable}
          loading={mutation.isPending}
          onPress={handleSubmit(saveStore, showPositionError)}
        />
      </Footer>
    </>
  );
}

/** Shows the zone's current time, so that a wrong suggestion is easy to notice. */
function TimeZoneField({ value, ...props }) {
  const now = useNow();
  const { formatTime } = useTimeFormatter(value || undefined);
  return (
    <OptionField
      searchable
      label="Time zone"
      placeholder="From the pin"
      hint={value ? `It’s ${formatTime(now)} there now` : 'For event times'}
      options={TIME_ZONE_OPTIONS}
      value={value}
      valueLabel={formatTimeZone(value)}
      {...props}
    />
  );
}
