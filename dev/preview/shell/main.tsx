import { installEmojiFont } from '../emojiFont';
import { mountRoot } from '../mountRoot';
import { Shell } from './Shell';
import './shell.css';
import './panel.css';

installEmojiFont();
mountRoot(<Shell />);
