"""Writes the smallest model that llama.cpp loads: one block, byte tokens, random weights."""

import gguf
import numpy as np

EMBEDDING_LENGTH = 32
FEED_FORWARD_LENGTH = 64
HEAD_COUNT = 2
CONTEXT_LENGTH = 16384
CONTROL_TOKENS = ["<unk>", "<s>", "</s>"]
BYTE_TOKENS = [f"<0x{byte:02X}>" for byte in range(256)]


def write_random_model(path):
    writer = gguf.GGUFWriter(path, "llama")
    add_architecture(writer)
    add_tokenizer(writer)
    add_tensors(writer)
    writer.write_header_to_file()
    writer.write_kv_data_to_file()
    writer.write_tensors_to_file()
    writer.close()


def get_token_id(character):
    return len(CONTROL_TOKENS) + ord(character)


def add_architecture(writer):
    writer.add_context_length(CONTEXT_LENGTH)
    writer.add_embedding_length(EMBEDDING_LENGTH)
    writer.add_feed_forward_length(FEED_FORWARD_LENGTH)
    writer.add_block_count(1)
    writer.add_head_count(HEAD_COUNT)
    writer.add_head_count_kv(HEAD_COUNT)
    writer.add_layer_norm_rms_eps(1e-5)
    writer.add_rope_dimension_count(EMBEDDING_LENGTH // HEAD_COUNT)


def add_tokenizer(writer):
    token_types = [gguf.TokenType.UNKNOWN, gguf.TokenType.CONTROL, gguf.TokenType.CONTROL]
    writer.add_tokenizer_model("llama")
    writer.add_token_list(CONTROL_TOKENS + BYTE_TOKENS)
    writer.add_token_scores([0.0] * (len(CONTROL_TOKENS) + len(BYTE_TOKENS)))
    writer.add_token_types(token_types + [gguf.TokenType.BYTE] * len(BYTE_TOKENS))
    writer.add_unk_token_id(0)
    writer.add_bos_token_id(1)
    writer.add_eos_token_id(2)
    writer.add_add_space_prefix(False)


def add_tensors(writer):
    vocabulary_shape = (len(CONTROL_TOKENS) + len(BYTE_TOKENS), EMBEDDING_LENGTH)
    attention_shape = (EMBEDDING_LENGTH, EMBEDDING_LENGTH)
    shapes = {
        "token_embd": vocabulary_shape,
        "output": vocabulary_shape,
        **{f"blk.0.attn_{name}": attention_shape for name in ("q", "k", "v", "output")},
        "blk.0.ffn_gate": (FEED_FORWARD_LENGTH, EMBEDDING_LENGTH),
        "blk.0.ffn_up": (FEED_FORWARD_LENGTH, EMBEDDING_LENGTH),
        "blk.0.ffn_down": (EMBEDDING_LENGTH, FEED_FORWARD_LENGTH),
    }
    generator = np.random.default_rng(0)
    for name, shape in shapes.items():
        writer.add_tensor(f"{name}.weight", generator.normal(0, 0.02, shape).astype(np.float32))
    for name in ("output_norm", "blk.0.attn_norm", "blk.0.ffn_norm"):
        writer.add_tensor(f"{name}.weight", np.ones(EMBEDDING_LENGTH, np.float32))
