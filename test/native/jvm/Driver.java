import static java.nio.charset.StandardCharsets.UTF_8;
import static java.util.stream.Collectors.joining;

import app.pilotlight.link.Endpoint;
import app.pilotlight.link.PanelLink;
import app.pilotlight.link.UploadForm;
import java.io.BufferedReader;
import java.io.File;
import java.io.InputStreamReader;
import java.net.URI;
import java.net.URLDecoder;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.function.Consumer;

/** Takes the place of the Expo glue: a form-encoded call per line in, a JSON event per line out. */
public final class Driver {
  private static final PanelLink link = new PanelLink(Driver::emit);

  public static void main(String[] arguments) {
    new BufferedReader(new InputStreamReader(System.in, UTF_8)).lines().map(Driver::parse).forEach(Driver::run);
    System.exit(0);
  }

  private static void run(Map<String, String> call) {
    int id = number(call, "id");
    int idle = number(call, "idleTimeoutMs");
    int maxBytes = number(call, "maxBytes");
    Endpoint endpoint = new Endpoint(call.get("url"), parse(call.getOrDefault("headers", "")), call.get("pin"));
    Consumer<Map<String, Object>> done = outcome -> emit("outcome " + id, outcome);
    switch (call.get("function")) {
      case "request" -> link.request(
          id, endpoint, idle, call.get("method"), call.get("body"), maxBytes,
          Boolean.parseBoolean(call.get("repeatable")), done);
      case "download" -> link.download(id, endpoint, idle, file(call), number(call, "offset"), done);
      case "upload" -> link.upload(id, endpoint, idle, form(call), maxBytes, done);
      case "cancel" -> link.cancel(id);
      case "openSocket" -> link.openSocket(id, endpoint, idle);
      case "sendText" -> link.sendText(id, call.get("body"));
      case "closeSocket" -> link.closeSocket(id);
      default -> throw new IllegalArgumentException(call.get("function"));
    }
  }

  private static UploadForm form(Map<String, String> call) {
    return new UploadForm(
        parse(call.get("fields")), call.get("fileField"), file(call), number(call, "offset"),
        number(call, "length"));
  }

  private static File file(Map<String, String> call) {
    return new File(URI.create(call.get("fileUri")));
  }

  private static int number(Map<String, String> call, String name) {
    return Integer.parseInt(call.getOrDefault(name, "0"));
  }

  private static Map<String, String> parse(String form) {
    Map<String, String> values = new HashMap<>();
    for (String pair : form.split("&")) {
      String[] sides = pair.split("=", 2);
      if (sides.length == 2) values.put(URLDecoder.decode(sides[0], UTF_8), URLDecoder.decode(sides[1], UTF_8));
    }
    return values;
  }

  private static void emit(String name, Map<String, Object> body) {
    System.out.println(json(List.of(name, body)));
  }

  private static String json(Object value) {
    if (value instanceof Map<?, ?> map) {
      return map.keySet().stream().map(key -> json(key) + ":" + json(map.get(key))).collect(joining(",", "{", "}"));
    }
    if (value instanceof List<?> list) return list.stream().map(Driver::json).collect(joining(",", "[", "]"));
    if (value instanceof String text) {
      return text.chars().mapToObj(unit -> String.format("\\u%04x", unit)).collect(joining("", "\"", "\""));
    }
    return String.valueOf(value);
  }
}
