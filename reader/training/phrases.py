"""Invented lines of receipt text, and the characters that the recogniser knows."""

import string
import unicodedata
from collections import Counter, defaultdict
from functools import cache
from random import choice, choices, randint, random

import vocabulary as words
from assets import asset

RARE_KANJI_COUNT = 250
VOICING_MARKS = {"\u3099": "ﾞ", "\u309a": "ﾟ"}
HALF_WIDTH = {unicodedata.normalize("NFKC", chr(code)): chr(code) for code in range(0xFF65, 0xFFA0)}
FULL_WIDTH = {half: full for full, half in HALF_WIDTH.items() if full not in VOICING_MARKS}


@cache
def dictionary(part):
    rows = [line.split(",") for line in asset(f"{part}.csv").read_text("euc_jp", "ignore").splitlines()]
    return [unicodedata.normalize("NFKC", row[0]) for row in rows], [row[11] for row in rows]


@cache
def characters():
    """Every class but the blank: ASCII, kana, JIS level 1 kanji, and the rarer kanji that names use most."""
    level_1_codes = (bytes([row, cell]) for row in range(0xB0, 0xD0) for cell in range(0xA1, 0xFF))
    level_1 = "".join(code.decode("euc_jp", "ignore") for code in level_1_codes)
    kana = map(chr, [*range(0x3041, 0x3094), *range(0x30A1, 0x30F7)])
    listed = "".join(words.TRADES + words.NOTICES)
    known = {*string.printable[:95], *"¥ー、。「」【】『』×〇○△▲◎☆ﾞﾟ", *kana, *level_1, *listed} - {*"\\`^"}
    names = "".join("".join(dictionary(part)[0]) for part in ("Noun.name", "Noun.org", "Noun.place", "Noun.proper"))
    rare = Counter(character for character in names if character not in known and "一" <= character <= "龥")
    return sorted(known | {character for character, _ in rare.most_common(RARE_KANJI_COUNT)})


def label_of(text):
    """What a printed line should be read as: one class for both widths of a character, one space for a run."""
    wide = (FULL_WIDTH.get(c, chr(ord(c) - 0xFEE0) if "！" <= c <= "～" else c) for c in text)
    return " ".join("".join(wide).split())


def maybe(text, chance=0.5):
    return text if random() < chance else ""


def gap():
    return choice(["", "", " ", " ", "  "])


def digits(count):
    return "".join(choices(string.digits, k=count))


def word(*parts):
    return choice(dictionary(choice(parts))[0])


@cache
def loanwords():
    nouns = (noun for part in ("Noun", "Noun.org", "Noun.proper") for noun in dictionary(part)[0])
    return [noun for noun in nouns if len(noun) <= 9 and all("ァ" <= c <= "ー" for c in noun)]


def katakana():
    if random() < 0.7:
        return choice(loanwords()) + maybe(maybe(choice("・- "), 0.4) + choice(loanwords()), 0.2)
    return choice(dictionary(choice(["Noun", "Noun.org", "Noun.proper"]))[1])[:8]


def half_width(text):
    return "".join(HALF_WIDTH.get(c, c) for c in unicodedata.normalize("NFD", text))


def full_width(text):
    return "".join(chr(ord(c) + 0xFEE0) if "!" <= c <= "~" else c for c in text)


def spaced(text):
    return choice([" ", "  ", "   "]).join(text) if len(text) <= 4 and random() < 0.35 else text


def amount():
    value = int(10 ** (1 + random() * 4.3))
    value = choice([value, value, value, round(value, -1), round(value, -2)])
    number = f"{value:,}" if random() < 0.8 else str(value)
    form = choice("¥# ¥# ¥# ¥# ¥# ¥# #円 #円 #円 # # ¥#- ¥#) -# ¥#※ #軽 ¥#外 ¥#内 金#円也 @# ¥#.- *# ¥_# #_円".split())
    return form.replace("#", number).replace("_", " ")


def date():
    year, era_year = randint(2012, 2035), randint(1, 15)
    pad = choice(["02", "02", "2", "", "-"])
    month, day = (f"{n:->2}" if pad == "-" else format(n, pad) for n in (randint(1, 12), randint(1, 31)))
    start = choice([year] * 7 + [year % 100, f"'{year % 100}", f"令和{maybe(' ')}{era_year}", f"R{era_year}", "平成30"])
    marks = choice(["年月日"] * 4 + [("年 ", "月 ", "日"), (" 年 ", " 月 ", " 日")] + [(m, m, "") for m in "///..-"])
    weekday = choice(["(#)", "(#)", " (#)", " #曜日"]).replace("#", choice("月火水木金土日"))
    time = choice([" {}:{:02}", " {:02}:{:02}", "{:02}:{:02}", " {}時{:02}分", " {}:{:02}:{:02}", " {}時{}分{}秒"])
    time = time.format(randint(0, 23), randint(0, 59), randint(0, 59))
    return f"{start}{marks[0]}{month}{marks[1]}{day}{marks[2]}{maybe(weekday)}{maybe(time, 0.4)}"


def registration():
    corporate = f"{digits(2)}{choice(['0', digits(1)])}{digits(1)}0{choice('01')}{digits(7)}"
    number = choice([digits(13), corporate])
    if random() < 0.2:
        number = choice("- ").join([number[0], number[1:5], number[5:9], number[9:]])
    label = maybe(choice(words.REGISTRATION_LABELS) + choice(["", " ", ":"]))
    return label + maybe("T" + maybe(choice("- "), 0.1), 0.92) + number


def tax_row():
    row = choice(words.TAX_ROWS).replace("#", choice(["10", "10", "10", "8", "8", " 8", "10.0", "8.00", "1", "5"]))
    return row + maybe(gap() + amount(), 0.35)


def latin():
    invented = "".join(choice("bcdfghjklmnpqrstvwxyz") + choice("aiueo") for _ in range(randint(2, 4))).title()
    text = " ".join(choices(words.LATIN_WORDS + [invented] * 50, k=randint(1, 2)))
    return choice([text, text.upper(), text.upper(), text.lower()])


def shop():
    name = choice([word("Noun.org"), katakana()] * 2 + [word("Noun.name", "Noun.place", "Noun"), hiragana()])
    name += maybe(choice(words.TRADES))
    name = choice(words.CHAINS) if random() < 0.1 else name
    form = choice(words.COMPANY_FORMS)
    branch = word("Noun.place") + choice(words.BRANCHES)
    return choice([name, name, name, form + gap() + name, name + gap() + form, name + gap() + branch, branch])


def hiragana():
    return "".join(chr(ord(c) - 0x60) if "ァ" <= c <= "ン" else c for c in katakana()[:5])


def contact():
    phone = f"0{digits(randint(1, 3))}{choice(['-{}-', '-{}-', '({})']).format(digits(randint(2, 4)))}{digits(4)}"
    street = f"{word('Noun.place')}{choice('都府県市市区町')}{word('Noun.place')}{randint(1, 9)}-{randint(1, 30)}"
    return choice([
        choice(["TEL", "TEL ", "電話", "電話:", "Tel.", "FAX ", ""]) + phone, street, f"〒{digits(3)}-{digits(4)}",
        choice(words.NUMBER_LABELS) + choice(["", " ", ":"]) + digits(randint(1, 7)),
        choice("**X") * randint(2, 10) + maybe("-") + digits(4),
        f"www.{latin().lower().replace(' ', '')}.jp/", f"${randint(1, 300)}.{digits(2)}",
        f"{randint(1, 12)}{choice(['点', '個', '枚', '名', 'コ', ' x', '×'])}{maybe(gap() + amount())}",
    ])  # fmt: skip


def item():
    name = choice([katakana(), word("Noun", "Noun.verbal", "Noun.proper") + word("Noun", "Postp", "Verb")])
    return maybe(choice("*※◎"), 0.1) + name + maybe(f" {randint(1, 500)}{choice(['g', 'ml', 'L', 'P'])}", 0.15)


@cache
def words_by_character():
    known, found = set(characters()), defaultdict(list)
    for part in ("Noun", "Noun.verbal", "Noun.name", "Noun.place"):
        for entry in dictionary(part)[0]:
            if len(entry) <= 3 and known.issuperset(entry):
                for character in entry:
                    found[character].append(entry)
    return list(found.values())


def uncommon_words():
    """Every character is as likely as any other, so that a rare one is not read as its common look-alike."""
    return "".join(choice(choice(words_by_character())) for _ in range(randint(2, 3)))


def confusable_kana():
    return "".join(choices(choice(words.CONFUSABLE_KANA), k=randint(3, 7)))


def bracketed():
    opening, closing = choice(["【】", "<>", "[]", "()", "「」", "**"])
    return opening + choice(words.NOTICES + words.PAYMENTS)[:8] + closing


def any_characters():
    return "".join(choices(characters(), k=randint(4, 8)))


KINDS = {
    lambda: spaced(choice(words.TOTALS)) + maybe(gap() + amount(), 0.3): 8,
    lambda: spaced(choice(words.PAYMENTS)) + maybe(gap() + amount(), 0.2): 5,
    lambda: spaced(choice(words.NOTICES)) + maybe(choice("。。、!"), 0.15): 5,
    lambda: maybe(choice(words.DATE_LABELS) + gap(), 0.15) + date(): 8,
    lambda: half_width(katakana() + maybe(" " + katakana(), 0.3)): 4,
    lambda: choice(choice(words.TOTALS + words.PAYMENTS + words.NOTICES[:6] + ["年月日円¥", digits(4)])): 4,
    lambda: "".join(choices(string.printable[:94], k=randint(3, 9))): 1,
    amount: 12, registration: 3, tax_row: 6, shop: 22, latin: 5, contact: 5, item: 5,
    uncommon_words: 16, any_characters: 10, confusable_kana: 3, bracketed: 2,
}  # fmt: skip


# What a style of print is mostly used for.
FAVOURED_KINDS = {"hand": [amount, amount, date], "logo": [latin, shop, katakana]}


def phrase(style):
    """A line as it is printed; label_of gives its reading."""
    (kind,) = choices(list(KINDS), list(KINDS.values()))
    if style in FAVOURED_KINDS and random() < 0.6:
        kind = choice(FAVOURED_KINDS[style])
    text = kind().strip()
    if random() < 0.08:
        return half_width(text) if not any("ぁ" <= c <= "ん" for c in text) else text
    return full_width(text) if len(text) <= 12 and random() < 0.1 else text
