@import '../renderer/note.css';
@import './styles/page.css';
@import './styles/header.css';
@import './styles/selection.css';
@import './styles/find.css';
@import './styles/selfTest.css';
