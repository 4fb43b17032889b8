import {parseArgs} from 'node:util';
import {getErrorMessage} from '@/utils/errors';
import {serveSource} from './appServer';

async function main(): Promise<void> {
  const {values} = parseArgs({
    options: {
      lan: {type: 'boolean', default: false},
      port: {type: 'string', default: '5173'},
    },
  });
  const server = await serveSource({
    port: Number(values.port),
    allowLan: values.lan,
  });
  console.log(`Limecue is at ${server.url}`);
  console.log(
    values.lan
      ? 'Cues can reach devices on your network.'
      : 'Cues stay on this computer. To reach real devices: npm run dev -- --lan',
  );
}

main().catch(error => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
