import { icons as emoji } from '@iconify-json/fluent-emoji-flat';
import { rasterise, save } from './files';

const PIXELS = 288;

/** The Fluent Emoji that each avatar file shows. */
const EMOJI_BY_FILE = {
  fox: 'fox',
  owl: 'owl',
  panda: 'panda',
  koala: 'koala',
  lion: 'lion',
  tiger: 'tiger-face',
  frog: 'frog',
  penguin: 'penguin',
  octopus: 'octopus',
  unicorn: 'unicorn',
  cat: 'cat-face',
  dog: 'dog-face',
  rabbit: 'rabbit-face',
  bear: 'bear',
  monkey: 'monkey-face',
  hamster: 'hamster',
  raccoon: 'raccoon',
  turtle: 'turtle',
  whale: 'spouting-whale',
  bee: 'honeybee',
  dinosaur: 'sauropod',
  robot: 'robot',
  alien: 'alien',
  rocket: 'rocket',
};

for (const [file, name] of Object.entries(EMOJI_BY_FILE)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${emoji.icons[name].body}</svg>`;
  const image = rasterise(svg, PIXELS).png({ palette: true });
  await save(`assets/avatars/${file}.png`, image);
}
