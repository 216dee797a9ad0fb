import { EditorPage } from './EditorPage';

new EditorPage().start();
