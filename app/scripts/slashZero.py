"""Writes assets/fonts/B612Mono-Bold-SlashedZero.ttf. Run it from app/, with fonttools installed.

B612 Mono draws 0 and O alike. It has a slashed zero, but no font feature selects it, so this
points the digit at that glyph. No outline changes.
"""

from fontTools.ttLib import TTFont

SOURCE = "../node_modules/@expo-google-fonts/b612-mono/700Bold/B612Mono_700Bold.ttf"

font = TTFont(SOURCE, recalcTimestamp=False)
for table in font["cmap"].tables:
    table.cmap[ord("0")] = "slashedzero"
font.save("assets/fonts/B612Mono-Bold-SlashedZero.ttf")
