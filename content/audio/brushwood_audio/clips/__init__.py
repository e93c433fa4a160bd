"""Single-utterance clips: prompts, facts and jokes."""
