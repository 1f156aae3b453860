import { coverLimits } from '../../../src/config/limits';
import {
  acceptCrop,
  drawBox,
  getFieldSwitch,
  nameRecipient,
  openCapture,
  openEditor,
  openPreview,
  shareCopy,
  startDrag,
  takePhoto,
} from '../support/coverSteps';
import type { Tour } from '../support/tour';

export const tours: Record<string, Tour> = {
  async 'both sides, with the real models'(app, capture) {
    await openCapture(app);
    await capture('capture');
    await takePhoto(app);
    await capture('crop');
    await app.setScenario('camera', { scene: 'idCardBack' });
    await app.pressButton(app.t('cover.crop.addBack'));
    await takePhoto(app);
    await acceptCrop(app);
    await getFieldSwitch(app, 'mrz').waitFor();
    await capture('editor-back');
    await app.getControl('radio', app.t('cover.sides.front')).click();
    await getFieldSwitch(app, 'can').waitFor();
    await app.getControl('radio', app.t('cover.presets.carRental')).click();
    await capture('editor');
    await app.pressButton(app.t('cover.editor.preview'));
    await capture('recipient');
    await nameRecipient(app);
    await app.getControl('img', app.t('cover.preview.image')).waitFor();
    await capture('preview');
    await shareCopy(app);
    await capture('result');
  },

  async 'cropping and drawing'(app, capture) {
    await app.setScenario('cover', { detector: 'fixed' });
    await openEditor(app);
    await drawBox(app, [0.1, 0.12], [0.5, 0.24]);
    await getFieldSwitch(app, 'drawn').waitFor();
    await capture('editor-selected');
    await app.pressButton(app.t('cover.editor.zoomIn'));
    await capture('editor-zoomed');
    await app.pressButton(app.t('cover.editor.crop'));
    await app.pressButton(app.t('cover.crop.rotate'));
    await startDrag(
      app,
      app.getControl('img', app.t('cover.crop.corners.topLeft')),
      [0.5, 0.5],
      [0.3, 0.2],
    );
    await capture('crop-magnifier');
    await app.page.mouse.up();
    await acceptCrop(app);
    await app.getControl('switch', app.t('cover.editor.greyscale')).click();
    await capture('editor-rotated-greyscale');
    await app.getControl('textbox', app.t('cover.watermark.label')).fill('Hotel 東京');
    await capture('editor-unprintable');
    await app.pressButton(app.t('common.back'));
    await app.getText(app.t('cover.leave.title')).waitFor();
    await capture('leave');
  },

  async 'warnings and removing the back'(app, capture) {
    await openEditor(app);
    await app.setScenario('camera', { scene: 'idCardBack' });
    await app.getControl('radio', app.t('cover.sides.addBack')).click();
    await takePhoto(app);
    await acceptCrop(app);
    await getFieldSwitch(app, 'birthDate').click();
    await getFieldSwitch(app, 'mrz').click();
    await app.getText(app.t('cover.warnings.exposed.title')).scrollIntoViewIfNeeded();
    await capture('editor-exposed');
    await app.pressButton(app.t('cover.editor.crop'));
    await app.getText(app.t('cover.crop.hints.side')).waitFor();
    await capture('crop-back');
    await app.pressButton(app.t('cover.crop.remove'));
    await app.getText(app.t('cover.crop.removal.title')).waitFor();
    await capture('crop-removal');
  },

  async 'photo problems'(app, capture) {
    await app.setScenario('camera', { permission: 'blocked' });
    await app.pressButton(app.t('home.cover.title'));
    await app.getText(app.t('camera.denied.title')).waitFor();
    await capture('camera-denied');
    const problems = {
      corruptFile: 'unreadable',
      emptyFile: 'empty',
      oversizedFile: 'tooManyPixels',
    };
    for (const [pickedPhoto, problem] of Object.entries(problems)) {
      await app.setScenario('cover', { pickedPhoto });
      await app.pressButton(app.t('cover.capture.chooseFromLibrary'));
      await app.getText(app.t(`cover.photoProblems.${problem}.title`)).waitFor();
      await capture(`photo-${problem}`);
      await app.pressButton(app.t('common.close'));
    }
    await app.setScenario('cover', { pickedPhoto: 'empty' });
    await app.pressButton(app.t('cover.capture.chooseFromLibrary'));
    await app.getText(app.t('cover.crop.hints.wholePhoto')).waitFor();
    await capture('crop-no-edges');
  },

  async 'files that cannot be picked'(app, capture) {
    async function captureProblem(problem: string) {
      await app.pressButton(app.t('cover.capture.library'));
      await app.getText(app.t(`cover.photoProblems.${problem}.title`)).waitFor();
      await capture(`photo-${problem}`);
      await app.pressButton(app.t('common.close'));
    }
    await openCapture(app);
    await app.page.evaluate((byteCount) => {
      window.sigilo.standIns.cover.scenario.setState({ pickedPhoto: new Uint8Array(byteCount) });
    }, coverLimits.maxPhotoByteCount + 1);
    await captureProblem('tooManyBytes');
    await app.page.evaluate(() => {
      window.sigilo.standIns.services.photoPicker.pickPhoto = () => Promise.reject(new Error());
    });
    await captureProblem('unavailable');
  },

  async 'a copy with nothing hidden'(app, capture) {
    await app.setScenario('cover', { detector: 'fixed' });
    await openEditor(app);
    await getFieldSwitch(app, 'can').click();
    await getFieldSwitch(app, 'signature').click();
    await openPreview(app);
    await app.getText(app.t('cover.warnings.nothingHidden.title')).waitFor();
    await capture('preview-nothing-hidden');
  },

  async 'a slow preview'(app, capture) {
    await app.setScenario('cover', { detector: 'fixed' });
    await app.page.evaluate(() => {
      window.sigilo.standIns.services.fonts.loadWatermarkFont = () => new Promise(() => {});
    });
    await openEditor(app);
    await app.pressButton(app.t('cover.editor.preview'));
    await nameRecipient(app);
    await capture('preview-loading');
  },

  async 'the limit of boxes'(app, capture) {
    await app.page.evaluate((length) => {
      const suggestions = Array.from({ length }, (_, index) => ({
        box: { x: (index % 20) * 80, y: Math.floor(index / 20) * 100, width: 60, height: 40 },
        label: 'name',
        repeatedLabels: [],
      }));
      const { textDetector } = window.sigilo.standIns.services;
      textDetector.analyzeDocument = async () => ({ documentKind: 'other', suggestions });
    }, coverLimits.maxRegionCountPerSide);
    await openEditor(app);
    await getFieldSwitch(app, 'name').waitFor();
    await capture('editor-limit');
  },

  async 'detection problems'(app, capture) {
    await app.setScenario('cover', { detector: 'failing' });
    await openEditor(app);
    await app.getText(app.t('cover.warnings.failed.front')).waitFor();
    await capture('editor-detection-failed');
    await app.setScenario('cover', { detector: 'stalled' });
    await app.pressButton(app.t('cover.warnings.retry'));
    await capture('editor-detecting');
    await openPreview(app);
    await capture('preview-unchecked');
  },

  async 'export problems'(app, capture) {
    await app.setScenario('cover', { detector: 'fixed', failingPart: 'font' });
    await openEditor(app);
    await app.pressButton(app.t('cover.editor.preview'));
    await nameRecipient(app);
    await app.getText(app.t('cover.preview.failed.title')).waitFor();
    await capture('preview-failed');
    await app.setScenario('cover', { failingPart: 'printer' });
    await app.pressButton(app.t('common.tryAgain'));
    await app.getControl('radio', app.t('cover.preview.formats.pdf')).click();

    async function captureFailure(stage: string) {
      await app.pressButton(app.t('cover.preview.share'));
      await app.getText(app.t(`cover.exportProblems.${stage}.title`)).waitFor();
      await capture(`export-${stage}-failed`);
      await app.pressButton(app.t('common.close'));
    }
    await captureFailure('file');
    await app.setScenario('cover', { failingPart: 'shareSheet' });
    await captureFailure('share');
    await app.setScenario('log', { areWritesFailing: true });
    await captureFailure('log');
  },
};
