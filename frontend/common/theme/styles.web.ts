import "./global.css";
import "./browser.css";
