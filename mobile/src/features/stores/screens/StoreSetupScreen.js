import {
  Banner,
  Header,
  IconButton,
  IconLabel,
  ListGroup,
  ListRow,
  Screen,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { StoreForm } from '../components/StoreForm';
import { useCreateStoreMutation, useOwnStoreQuery } from '../organizerQueries';
import { getNewStoreValues } from '../storeForm';

export function StoreSetupScreen({ navigation }) {
  const { device } = useServices();
  const createStore = useCreateStoreMutation();
  const formerStore = useOwnStoreQuery().data;
  return (
    <Screen>
      <Header
        title="Set up your store"
        subtitle={formerStore ? undefined : 'Step 3 of 3'}
        leading={null}
        trailing={
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <StoreForm
        defaultValues={getNewStoreValues(device)}
        mutation={createStore}
        submitLabel="Submit for approval"
        header={
          <>
            {formerStore && (
              <Banner
                icon="account-remove-outline"
                message={`You’re no longer on the staff of ${formerStore.name}. Join with a new code, or set up your own store.`}
              />
            )}
            <ListGroup>
              <ListRow
                icon="account-key-outline"
                title="Join a store with a staff code"
                onPress={() => navigation.navigate('JoinStore')}
              />
            </ListGroup>
          </>
        }
        footer={
          <IconLabel
            icon="shield-check-outline"
            label="We review each store before players can see it."
          />
        }
      />
    </Screen>
  );
}
