//! Identifies the client of a request by its network address.

use std::net::{IpAddr, Ipv6Addr};

use actix_web::http::header::{HeaderMap, X_FORWARDED_FOR};
use ipnet::IpNet;

/// Returns the nearest address that is not a trusted proxy.
///
/// Each proxy appends its peer to `X-Forwarded-For`, so the header is read from the right, and only
/// while the hop that wrote the entry is trusted. An IPv6 address is reduced to its /64 prefix,
/// because one subscriber controls the whole prefix.
pub fn resolve_client_address(peer: IpAddr, headers: &HeaderMap, proxies: &[IpNet]) -> IpAddr {
    let mut forwarded_entries = headers
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .rev();
    let mut client = peer.to_canonical();
    while proxies.iter().any(|network| network.contains(&client)) {
        match forwarded_entries.next().and_then(parse_address) {
            Some(address) => client = address.to_canonical(),
            None => break,
        }
    }
    match client {
        IpAddr::V4(_) => client,
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
    }
}

fn parse_address(entry: &[u8]) -> Option<IpAddr> {
    str::from_utf8(entry).ok()?.trim().parse().ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_behind_proxy(peer: &str, forwarded_for: &[&str]) -> String {
        let mut headers = HeaderMap::new();
        for value in forwarded_for {
            headers.append(X_FORWARDED_FOR, value.parse().unwrap());
        }
        let proxies = ["10.0.0.0/8".parse().unwrap()];
        resolve_client_address(peer.parse().unwrap(), &headers, &proxies).to_string()
    }

    #[test]
    fn ignores_the_header_of_an_untrusted_peer() {
        assert_eq!(
            resolve_behind_proxy("192.0.2.1", &["192.0.2.2"]),
            "192.0.2.1"
        );
    }

    #[test]
    fn ignores_entries_left_of_the_first_untrusted_hop() {
        let values = ["192.0.2.9", "192.0.2.8, 192.0.2.1, 10.0.0.2"];
        assert_eq!(resolve_behind_proxy("10.0.0.1", &values), "192.0.2.1");
    }

    #[test]
    fn stops_at_a_malformed_entry() {
        assert_eq!(
            resolve_behind_proxy("10.0.0.1", &["192.0.2.9, unknown"]),
            "10.0.0.1"
        );
    }

    #[test]
    fn recognises_a_proxy_on_a_dual_stack_socket() {
        assert_eq!(
            resolve_behind_proxy("::ffff:10.0.0.1", &["192.0.2.1"]),
            "192.0.2.1"
        );
    }

    #[test]
    fn reduces_ipv6_to_its_prefix() {
        assert_eq!(
            resolve_behind_proxy("2001:db8:0:1:2:3:4:5", &[]),
            "2001:db8:0:1::"
        );
    }
}
