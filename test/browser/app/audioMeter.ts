/** Routes everything that the page plays through an analyser. Reloads the page. */
export async function installAudioMeter(page) {
  await page.addInitScript(() => {
    const {connect} = AudioNode.prototype;
    AudioNode.prototype.connect = function (destination, ...rest) {
      if (destination instanceof AudioDestinationNode) {
        window.analyser ??= new AnalyserNode(this.context, {fftSize: 32768});
        connect.call(this, window.analyser);
      }
      return connect.call(this, destination, ...rest);
    };
  });
  await page.reload();
}

/** Peak amplitude of about the last 0.7 s of output. */
export function readAudioPeak(page) {
  return page.evaluate(() => {
    const samples = new Float32Array(window.analyser.fftSize);
    window.analyser.getFloatTimeDomainData(samples);
    return samples.reduce(
      (peak, sample) => Math.max(peak, Math.abs(sample)),
      0,
    );
  });
}
