export { AcknowledgementsScreen } from './ui/AcknowledgementsScreen';
export { PrivacyScreen, TermsScreen } from './ui/LegalScreens';
export { SettingsScreen } from './ui/SettingsScreen';
