"""Figures drawn stroke by stroke, which vary far more than any handwriting font does."""

from random import choice, uniform

import cv2
import numpy as np

from fonts import BASELINE, CELL_HEIGHT

OVERSAMPLING = 3
# Each way of writing a character is strokes split by "/". A point is two digits, x then y, on a grid of 0 to 9.
# A curve rounds its corners, so a point given twice is a sharp turn.
WAYS = {
    "0": ["50 12 07 49 87 92 50 31", "60 22 17 39 77 82 50", "40 03 18 59 96 71 30 23"],
    "1": ["50 49", "60 39", "50 55 49", "32 60 60 49"],
    "2": ["12 40 81 74 09 09 48 99", "11 50 82 56 19 07 37 69 98", "10 80 80 19 19 99", "22 50 82 19 19 88"],
    "3": ["11 50 82 34 34 85 88 49 08", "10 80 80 34 34 95 78 19", "21 70 72 44 44 86 68 29"],
    "4": ["50 06 06 96/62 59", "20 15 06 06 96/70 59", "60 06 06 96/60 69", "30 05 26 95/72 49", "20 13 45 73/80 39"],
    "5": ["30 14 14 53 96 69 18/31 90", "80 20 20 14 14 64 87 49 08", "30 24 24 74 78 19/32 91"],
    "6": ["70 23 07 39 88 85 45 17", "60 24 18 59 86 54 27", "50 15 18 69 96 55 48"],
    "7": ["10 13/10 90 90 55 49", "01 90 90 39", "10 14/11 80 80 74 49", "13 10 10 50 91 64 59"],
    "8": ["81 40 12 44 87 49 08 35 81", "70 20 23 76 69 19 26 91", "60 21 34 77 49 17 54 80"],
    "9": ["81 40 02 24 73 81 81 59", "70 21 14 54 80 80 75 69", "81 40 12 34 82 82 87 49 18"],
    "¥": [
        "10 44/90 44 44 49/14 84/16 86",
        "10 54/90 54 54 49/05 95/07 97",
        "20 43/80 43 43 49/15 85",
        "20 43/90 19/14 84/06 96",
    ],
    "R": ["20 19/11 60 92 64 24 24 89", "19 20 20 70 83 25 25 99"],
    "/": ["80 19"],
    "-": ["05 95", "06 45 94", "07 97"],
    ",": ["57 58 39", "48 69"],
    ".": ["48 59"],
}


def rounded(points):
    for _ in range(3):
        near, far = 0.75 * points[:-1] + 0.25 * points[1:], 0.25 * points[:-1] + 0.75 * points[1:]
        points = np.vstack([points[:1], np.stack([near, far], 1).reshape(-1, 2), points[-1:]])
    return points


def written(character, thickness):
    width = uniform(4, 8) if character in ",." else uniform(11, 20)
    height = uniform(22, 29)
    ink = np.zeros((CELL_HEIGHT * OVERSAMPLING, round(width + 4) * OVERSAMPLING), np.uint8)
    for stroke in choice(WAYS[character]).split("/"):
        places = {point: np.float32([*map(int, point)]) + np.random.normal(0, 0.4, 2) for point in stroke.split()}
        points = rounded(np.array([places[point] for point in stroke.split()]))
        pixels = (points / 9 * (width, height) + (2, BASELINE + 1 - height)) * OVERSAMPLING
        cv2.polylines(ink, [np.int32(pixels)], False, 255, thickness, cv2.LINE_AA)
    return cv2.resize(ink, None, fx=1 / OVERSAMPLING, fy=1 / OVERSAMPLING, interpolation=cv2.INTER_AREA)
