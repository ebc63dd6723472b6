export { calculateListProgress } from './logic/study-status';
export { ExampleSentence } from './ui/ExampleSentence';
export { AnimatedStroke } from './ui/strokes/AnimatedStroke';
export { CharacterGrid } from './ui/strokes/CharacterGrid';
export { StrokeOrder } from './ui/strokes/StrokeOrder';
export { StrokeShapes } from './ui/strokes/StrokeShapes';
export { WordRow } from './ui/WordRow';
