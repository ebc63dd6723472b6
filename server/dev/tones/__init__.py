"""Builds the training data of the tone classifier. See docs/tones.md."""
