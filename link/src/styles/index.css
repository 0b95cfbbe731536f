@import './theme.css';
@import './page.css';
@import './controls.css';
@import './task.css';
@import './avatar.css';
@import './list.css';
