export const DISCLAIMER =
  'Ebbline is a personal tracking tool, not a medical device. It gives no medical advice, and ' +
  'never suggests a compound, a dose or a schedule. Its figures come from what you enter, and ' +
  'levels are estimates. Talk to a clinician about your health.';
