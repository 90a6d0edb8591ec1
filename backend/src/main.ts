import { exitWith, serveUntilSignal } from './process';
import { openProduction } from './production';

const url = await openProduction(process.env).then(serveUntilSignal).catch(exitWith);
console.log(`The shop is ready at ${url}`);
