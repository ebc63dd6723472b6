"""Regular expressions in the data files, which may name a class such as `<pronoun>`."""

import re

_PATTERN_CLASSES = {
    "<start>": r"(?:^|\W)",
    "<end>": r"(?:\W|$)",
    "<pronoun>": "(?:[我你他她它咱]们?|您|大家|自己|别人|人家|谁)",
    "<number>": r"[\d零一二两三四五六七八九十百千万几半]+",
    "<determiner>": "[这那哪每各某]",
    "<degree>": "(?:很|太|真|挺|最|更|越|好|够|非常|特别|比较|十分|有点儿?|[这那多]么|相当)",
    "<particle>": "[了吗呢吧啊呀啦嘛]",
}


def compile_pattern(pattern: str) -> re.Pattern[str]:
    return re.compile(re.sub("<[a-z]+>", lambda match: _PATTERN_CLASSES[match[0]], pattern))
