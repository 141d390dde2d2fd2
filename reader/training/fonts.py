"""Typefaces by the kind of print they stand for, and their glyphs as arrays."""

from functools import cache, lru_cache

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from assets import asset

EM = 32
CELL_HEIGHT = 44
BASELINE = 34


def faces(names, dots=None):
    """A face is a file and, for a printer that draws in dots, the number of dots to the em."""
    return [(name if "." in name else f"{name}.ttf", dots) for name in names.split()]


FIXED = """ipag ipag ume-tgo4 ume-tgo5 ume-tgc4 BIZUDGothic-Regular BIZUDGothic-Bold MTLc3m MTLmr3m migu-1m-regular
migu-2m-regular migmix-1m-bold VL-Gothic-Regular KonatuTohaba"""
FIXED_MINCHO = "ipam ume-tmo3 BIZUDMincho-Regular"
FIXED_LATIN = """Inconsolata_400Regular RobotoMono_400Regular ShareTechMono_400Regular DejaVuSansMono OCRB.otf
LiberationMono-Regular VT323_400Regular"""

BITMAPS = faces("b24.pcf.gz b24.pcf.gz", 24) + faces("b16.pcf.gz unifont_jp.otf DotGothic16-Regular", 16)
LATIN_BITMAPS = faces("ter-u24n_unicode.pcf.gz ter-u24b_unicode.pcf.gz", 24) + faces("10x20.pcf.gz", 20)

# Each style has Japanese faces, and Latin faces that may stand in for their letters and digits.
STYLES = {
    "thermal": (
        faces(FIXED, 24) + faces(FIXED) + faces(FIXED_MINCHO, 24) + BITMAPS * 2 + faces("18x18ja.pcf.gz", 18),
        LATIN_BITMAPS * 3 + faces(FIXED_LATIN, 24) + faces("9x15.pcf.gz", 15) + faces("6x9.pcf.gz", 9),
    ),
    "typeset": (
        faces("""ipagp ipamp ume-pgo4 BIZUDPGothic-Regular BIZUDPMincho-Regular migmix-1p-regular NotoSansJP_400Regular
        NotoSansJP_500Medium NotoSansJP_700Bold NotoSerifCJK-Regular.ttc ZenKakuGothicNew_500Medium"""),
        faces("LiberationSans-Regular LiberationSans-Bold LiberationSerif-Regular DejaVuSans Montserrat_400Regular"),
    ),
    "logo": (
        faces("""DelaGothicOne_400Regular KaiseiDecol_700Bold MPLUSRounded1c_800ExtraBold MPLUSRounded1c_500Medium
        ZenMaruGothic_700Bold NotoSansJP_900Black NotoSansJP_700Bold NotoSerifCJK-Bold.ttc NotoSerifCJK-Bold.ttc
        ZenKakuGothicNew_900Black ReggaeOne-Regular RocknRollOne-Regular YuseiMagic-Regular kouzan-mouhitsu
        AoyagiKouzanT kouzan-mouhitsu-gyosho KleeOne-SemiBold"""),
        faces("""Anton_400Regular Lobster_400Regular Pacifico_400Regular Oswald_600SemiBold Montserrat_800ExtraBold
        PlayfairDisplay_700Bold Righteous_400Regular RussoOne_400Regular Fredoka_600SemiBold
        LiberationSans-BoldItalic LiberationSerif-Bold"""),
    ),
    "hand": (
        faces("kiloji kiloji_p setofont YOzRS_ YOzRSF YOzBSP KleeOne-Regular YuseiMagic-Regular kouzan-mouhitsu"),
        faces("""Caveat_400Regular GochiHand_400Regular Kalam_300Light Kalam_400Regular IndieFlower_400Regular
        PatrickHand_400Regular ReenieBeanie_400Regular ShadowsIntoLight_400Regular GloriaHallelujah_400Regular
        NanumPenScript_400Regular Schoolbell_400Regular Mansalva_400Regular LaBelleAurore_400Regular"""),
    ),
}


@cache
def _font(face):
    name, dots = face
    return ImageFont.truetype(asset(name), dots or EM, layout_engine=ImageFont.Layout.BASIC)


def _draw(face, character):
    font, scale = _font(face), EM / (face[1] or EM)
    width = max(1, round(font.getlength(character)), font.getbbox(character)[2])
    image = Image.new("L", (width, round(CELL_HEIGHT / scale)))
    pen = ImageDraw.Draw(image)
    pen.fontmode = "1" if face[1] else "L"
    pen.text((0, round(BASELINE / scale)), character, 255, font, anchor="ls")
    return cv2.resize(np.asarray(image), (round(width * scale), CELL_HEIGHT), interpolation=cv2.INTER_AREA)


@lru_cache(maxsize=150_000)
def glyph(face, character):
    """Ink from 0 to 255 in a cell as wide as the character's advance, or None where the face lacks it."""
    if character == " ":
        return np.zeros((CELL_HEIGHT, EM // 2), np.uint8)
    ink = _draw(face, character)
    return ink if ink.any() and not np.array_equal(ink, _missing_glyph(face)) else None


@cache
def _missing_glyph(face):
    return _draw(face, "\U0010fffd")
