const MAX_PHONE_WIDTH = 700;

// A wide window shows this same page again, in a phone-sized iframe.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  import('./preview/startPhoneFrame').then(({ startPhoneFrame }) => startPhoneFrame());
} else {
  import('./preview/startApp').then(({ startApp }) => startApp());
}
