export { formatDuration } from './formatters';
export { i18n } from './instance';
export * from './languages';
export { useFormatters } from './use-formatters';
export * from './use-language';
