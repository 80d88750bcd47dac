#!/usr/bin/env bash
# Renders every PNG in images/ from icon.svg. Needs chromium and ImageMagick's convert on PATH.
set -euo pipefail
cd "$(dirname "$0")"

temporary_directory=$(mktemp -d)
trap 'rm -rf "$temporary_directory"' EXIT

# Usage: render_image NAME SIZE CSS [CONVERT_OPTION...]
render_image() {
	local name=$1 size=$2 css=$3 page="$temporary_directory/page.html"
	shift 3
	echo "<style>body { margin: 0 } $css</style>" | cat - icon.svg >"$page"
	chromium --headless --no-sandbox --default-background-color=00000000 --window-size=1200,1200 \
		--screenshot="$temporary_directory/page.png" "file://$page" >/dev/null 2>&1
	convert "$temporary_directory/page.png" -crop 1024x1024+0+0 +repage -resize "$size" -strip \
		"$@" "images/$name.png"
}

no_background='#background { display: none }'
# Android shows the central two thirds of an adaptive icon, under a mask that may be a circle.
safe_zone='#tooth { transform: scale(0.62); transform-origin: center }'

# The App Store rejects an icon that has an alpha channel.
render_image icon 1024 '' -alpha off
render_image icon-small 256 '' -alpha off
render_image icon-dark 1024 "$no_background #tooth { filter: none }"
render_image android-icon-background 512 '#tooth { display: none }' -alpha off
render_image android-icon-foreground 512 "$no_background $safe_zone"
render_image android-icon-monochrome 512 "$no_background $safe_zone #tooth { fill: #fff; filter: none }"
render_image splash-icon 512 '#background { rx: 230px }'
