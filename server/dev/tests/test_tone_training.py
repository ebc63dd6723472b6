import numpy as np

from dev.tones.corpora import list_gcin_recordings
from dev.tones.simulation import simulate_word
from dev.tones.training import fit_coefficients
from pronunciation.classifier import TONES, load_networks


def test_gcin_directories_map_to_tones_without_the_neutral_one(tmp_path):
    for name in ("ㄇㄚ", "ㄇㄚ1", "ㄇㄚ3"):
        (tmp_path / name).mkdir()
        (tmp_path / name / "5.ogg").touch()

    tones = {path.parent.name: tone for path, tone in list_gcin_recordings(tmp_path, "5.ogg")}

    assert tones == {"ㄇㄚ": 1, "ㄇㄚ3": 3}


def test_fitted_coefficients_have_the_shape_of_the_committed_ones():
    random = np.random.default_rng(0)
    voice = {tone: simulate_word([tone], random) for tone in TONES}

    coefficients = fit_coefficients([voice], word_count=200, seed=0)

    assert {
        name: [np.shape(layer["weights"]) for layer in layers]
        for name, layers in coefficients.items()
    } == {
        name: [weights.shape for weights, _ in layers] for name, layers in load_networks().items()
    }
