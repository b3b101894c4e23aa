import { FormSkeleton, Header, IconLabel, QueryView, Screen, useToast } from '../../../components';
import { StoreForm } from '../components/StoreForm';
import { useOwnStoreQuery, useUpdateStoreMutation } from '../organizerQueries';
import { toStoreValues } from '../storeForm';

export function EditStoreScreen() {
  const storeQuery = useOwnStoreQuery();
  const updateStore = useUpdateStoreMutation();
  const showToast = useToast();

  function handleSaved(leaveScreen) {
    showToast('Store details saved');
    leaveScreen();
  }

  return (
    <Screen>
      <Header title="Store details" />
      <QueryView query={storeQuery} skeleton={<FormSkeleton />}>
        {store => (
          <StoreForm
            defaultValues={toStoreValues(store)}
            mutation={updateStore}
            submitLabel="Save changes"
            footer={
              <IconLabel
                icon="information-outline"
                label="Existing events change too. After a new time zone or currency, check their times and fees."
              />
            }
            onSaved={handleSaved}
          />
        )}
      </QueryView>
    </Screen>
  );
}
