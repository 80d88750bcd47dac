import { readBlobBytes } from '@/dev/preview/browserFiles';
import { getPhotoUri } from '@/lib/storagePaths';

const XRAY_TOOTH = new Path2D(
	'M0,-190C-50,-235 -125,-225 -125,-130C-125,-60 -95,-30 -90,40C-85,140 -80,260 -50,260C-15,260 -35,60 0,60C35,60 15,260 50,260C80,260 85,140 90,40C95,-30 125,-60 125,-130C125,-225 50,-235 0,-190Z',
);

function drawXray(context, { width, height }) {
	const bone = context.createLinearGradient(0, 0, 0, height);
	bone.addColorStop(0.3, '#08090B');
	bone.addColorStop(0.55, '#3C4148');
	bone.addColorStop(1, '#23262B');
	context.fillStyle = bone;
	context.fillRect(0, 0, width, height);
	context.filter = 'blur(4px)';
	for (let x = 70; x < width + 100; x += 265) {
		for (const [scale, color] of [
			[1, '#C9CED4'],
			[0.82, '#9AA1A9'],
			[0.4, '#585E66'],
		]) {
			context.setTransform(scale, 0, 0, Math.sqrt(scale), x, height / 2);
			context.fillStyle = color;
			context.fill(XRAY_TOOTH);
		}
	}
}

function drawDocument(context, { width, height }, heading) {
	context.fillStyle = '#F7F5F0';
	context.fillRect(0, 0, width, height);
	context.fillStyle = '#27496D';
	context.font = 'bold 60px sans-serif';
	context.fillText(heading, 90, 250);
	context.fillRect(90, 290, width - 180, 4);
	context.fillStyle = '#B9B6AE';
	for (let line = 0; line < 15; line += 1) {
		const lineWidth = (width - 180) * (line % 5 === 4 ? 0.55 : 1);
		context.fillRect(90, 360 + line * 44 + Math.floor(line / 5) * 30, lineWidth, 12);
	}
}

const PAINTERS = {
	xray: { width: 1200, height: 900, draw: drawXray },
	letter: { width: 900, height: 1200, draw: drawDocument, heading: 'Referral letter' },
	invoice: { width: 900, height: 1200, draw: drawDocument, heading: 'Invoice' },
};

async function paintJpeg({ width, height, draw, heading }) {
	const canvas = new OffscreenCanvas(width, height);
	draw(canvas.getContext('2d'), canvas, heading);
	return readBlobBytes(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.6 }));
}

/** Returns the `createPhoto` option of loadSampleData. Each kind of picture is painted once. */
export function createSamplePhotoFactory({ files, ids }) {
	const bytesByKind = {};

	return async function createPhoto(kind) {
		bytesByKind[kind] ??= await paintJpeg(PAINTERS[kind]);
		const fileName = `${ids.createId()}.jpg`;
		files.setFileBytes(getPhotoUri(files, fileName), bytesByKind[kind]);
		return { fileName, width: PAINTERS[kind].width, height: PAINTERS[kind].height };
	};
}
