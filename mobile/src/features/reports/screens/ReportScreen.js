import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api';
import {
  Banner,
  Button,
  ChoiceRow,
  Field,
  Footer,
  FormScrollView,
  FormTextField,
  Header,
  IconLabel,
  ListGroup,
  Screen,
  useToast,
} from '../../../components';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useCreateReportMutation } from '../queries';
import { formatReportReason, OTHER_REASON, REPORT_TARGETS, reportSchema } from '../reportForm';

/** `route.params.subject` is the event title or player name to show; it is not sent. */
export function ReportScreen({ route }) {
  const { subject, ...target } = route.params;
  const { title, reasons } = REPORT_TARGETS[target.targetType];
  const showToast = useToast();
  const isReachable = useIsServerReachable();
  const mutation = useCreateReportMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(reportSchema),
    defaultValues: { reason: '', details: '' },
  });
  const { field: reasonField } = useController({
    control,
    name: 'reason',
    rules: { deps: 'details' },
  });
  const leaveScreen = useDiscardConfirmation(Boolean(formState.dirtyFields.details));

  const submitReport = handleSubmit(values =>
    mutation.mutate(
      { ...target, reason: formatReportReason(values) },
      {
        onSuccess: () => {
          showToast('Thanks. We’ll look into it.');
          leaveScreen();
        },
      },
    ),
  );

  const errorBanner = mutation.isError && (
    <Banner tone="danger" message={getErrorMessage(mutation.error)} />
  );
  return (
    <Screen>
      <Header leading="close" title={title} subtitle={subject} />
      <FormScrollView>
        <Field label="What’s wrong?" error={formState.errors.reason?.message}>
          <View role="radiogroup" aria-label="Reason">
            <ListGroup>
              {reasons.map(reason => (
                <ChoiceRow
                  key={reason}
                  title={reason}
                  selected={reason === reasonField.value}
                  onPress={() => reasonField.onChange(reason)}
                />
              ))}
            </ListGroup>
          </View>
        </Field>
        <FormTextField
          control={control}
          name="details"
          label="Details"
          hint={reasonField.value === OTHER_REASON ? undefined : 'Optional'}
          multiline
        />
        <IconLabel icon="shield-check-outline" label="Only Turnout’s moderators see your report." />
      </FormScrollView>
      <Footer
        note={
          isReachable ? errorBanner : <ConnectionBanner message="Offline – reconnect to send" />
        }
      >
        <Button
          label="Send report"
          disabled={!isReachable}
          loading={mutation.isPending}
          onPress={submitReport}
        />
      </Footer>
    </Screen>
  );
}
