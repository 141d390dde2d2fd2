import "./global.css";
