export interface AlarmRequest {
  generation: number;
  delayMs: number;
}

let timeout: ReturnType<typeof setTimeout> | undefined;

self.onmessage = ({data}: MessageEvent<AlarmRequest>) => {
  clearTimeout(timeout);
  timeout = setTimeout(
    () => self.postMessage(data.generation),
    Math.ceil(data.delayMs),
  );
};
