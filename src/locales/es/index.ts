import auth from './auth.json';
import billing from './billing.json';
import common from './common.json';
import errors from './errors.json';
import handwriting from './handwriting.json';
import home from './home.json';
import legal from './legal.json';
import lessons from './lessons.json';
import microphone from './microphone.json';
import onboarding from './onboarding.json';
import practiceTests from './practice-tests.json';
import practice from './practice.json';
import progress from './progress.json';
import pronunciation from './pronunciation.json';
import recap from './recap.json';
import settings from './settings.json';
import sync from './sync.json';
import talk from './talk.json';
import vocabulary from './vocabulary.json';

export const es = {
  auth,
  billing,
  common,
  errors,
  handwriting,
  home,
  legal,
  lessons,
  microphone,
  onboarding,
  practice,
  practiceTests,
  progress,
  pronunciation,
  recap,
  settings,
  sync,
  talk,
  vocabulary,
};
