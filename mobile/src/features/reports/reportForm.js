import { object, string } from 'yup';

export const OTHER_REASON = 'Something else';
const MAX_DETAILS_LENGTH = 400;

export const REPORT_TARGETS = {
  event: {
    title: 'Report event',
    reasons: ['Fake or misleading', 'Offensive content', 'Spam or a scam', OTHER_REASON],
  },
  player_name: {
    title: 'Report name',
    reasons: [
      'Offensive or hateful',
      'Pretending to be someone',
      'Spam or advertising',
      OTHER_REASON,
    ],
  },
  player_photo: {
    title: 'Report photo',
    reasons: ['Sexual or violent', 'Offensive or hateful', 'Someone else’s photo', OTHER_REASON],
  },
};

export const reportSchema = object({
  reason: string().required('Choose a reason.'),
  details: string()
    .trim()
    .max(MAX_DETAILS_LENGTH, `Use at most ${MAX_DETAILS_LENGTH} characters.`)
    .when('reason', { is: OTHER_REASON, then: schema => schema.required('Tell us what’s wrong.') }),
});

export function formatReportReason({ reason, details }) {
  return details ? `${reason}: ${details}` : reason;
}
