from brushwood_audio.measurement.recognition import Transcript, get_word_error_rate, split_words


def test_word_error_rate_counts_substitutions_insertions_and_deletions():
    transcripts = [
        Transcript(["a", "red", "kite"], ["a", "red", "tight", "one"]),
        Transcript(["it", "flew"], ["flew"]),
    ]
    assert get_word_error_rate(transcripts) == 0.6


def test_words_are_compared_without_case_or_punctuation():
    assert split_words("“Don’t go, Twenty-One!”") == ["don't", "go", "twenty", "one"]
